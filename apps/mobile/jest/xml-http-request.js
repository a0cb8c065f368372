import { Buffer } from 'node:buffer';
import { request } from 'node:http';
import { network } from './expo-network';

/** As much of React Native's XMLHttpRequest as the app uses, over real HTTP. */
export class Request {
  status = 0;
  upload = {};
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send(body) {
    if (!network.isUp) return void setTimeout(() => this.onloadend());
    request(this.url, { method: this.method, headers: this.headers, agent: false }, async (response) => {
      this.response = new Uint8Array(Buffer.concat(await response.toArray())).buffer;
      this.status = response.statusCode;
      this.onloadend();
    })
      .on('error', () => this.onloadend())
      .end(body && Buffer.from(body));
  }
}
