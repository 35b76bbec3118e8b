# Untested: this file has never been built. It follows the tarball route, which CI checks.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global /packed/naira-wallet-*.tgz && npm cache clean --force
USER node
WORKDIR /home/node
EXPOSE 3000
ENTRYPOINT ["naira-wallet"]
CMD ["serve", "--host", "0.0.0.0"]
