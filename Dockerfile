# The full image has the compiler that SQLite needs where no binary can be downloaded.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /opt/obt ./oral-bible-translation-*.tgz

FROM node:22-bookworm-slim
RUN apt-get update && apt-get install -y --no-install-recommends ffmpeg && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data /backup
COPY --from=build /opt/obt /opt/obt
ENV PATH=/opt/obt/bin:$PATH OBT_HOST=0.0.0.0 OBT_DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["obt"]
CMD ["serve"]
