FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm run build

FROM node:24-bookworm-slim
ENV NODE_ENV=production DATA_DIR=/data HOST=0.0.0.0
WORKDIR /app
COPY package.json package-lock.json ./
COPY mobile/package.json mobile/
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force && install -d -o node -g node -m 700 /data
COPY migrations migrations
COPY public public
COPY --from=build /app/dist dist
USER node
VOLUME /data
EXPOSE 8443
ENTRYPOINT ["node", "dist/cli.mjs"]
