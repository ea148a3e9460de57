FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates ffmpeg tini \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/source,target=/source \
  npm install --global /source/*.tgz && npm cache clean --force
RUN install -d -o node -g node /data /models /backups
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data MODELS_DIR=/models
VOLUME /data /models
EXPOSE 4000
ENTRYPOINT ["tini", "--", "vlm"]
