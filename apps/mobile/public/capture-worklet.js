/** Hands the microphone's samples to the page in blocks of one meter reading each. */
class Capture extends AudioWorkletProcessor {
  filled = 0;

  constructor({ processorOptions }) {
    super();
    this.block = new Float32Array(processorOptions.blockSamples);
  }

  process([[samples = []]]) {
    for (const sample of samples) {
      this.block[this.filled++] = sample;
      if (this.filled < this.block.length) continue;
      this.port.postMessage(this.block);
      this.filled = 0;
    }
    return true;
  }
}

registerProcessor('capture', Capture);
