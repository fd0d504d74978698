FROM node:24-bookworm-slim AS base
ENV NODE_ENV=production
WORKDIR /app

FROM base AS dependencies
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY server/package.json server/
# The root's install script patches only the app's dependencies.
RUN npm ci --omit=dev --ignore-scripts --workspace server --workspace core

FROM dependencies AS build
COPY tsconfig.base.json ./
COPY core core
COPY server server
RUN npm run build

FROM base
# npm installs some packages under server/, so the image keeps the workspace layout.
COPY --from=dependencies /app ./
COPY --from=build /app/server/dist server/dist
ENV ERASURE_LOG_DIRECTORY=/var/lib/cairnwell/erasures
# A new volume takes its owner from this directory.
RUN install --directory --owner=1000 --group=1000 $ERASURE_LOG_DIRECTORY
VOLUME /var/lib/cairnwell/erasures
# The base image's `node` user. An orchestrator can verify only a numeric id as non-root.
USER 1000:1000
EXPOSE 3000
HEALTHCHECK --interval=30s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/main.js"]
