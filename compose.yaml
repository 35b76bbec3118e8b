# Untested: this file has never been run. One live node and its PostgreSQL, behind Caddy, which obtains the certificate.
# Put POSTGRES_PASSWORD (letters and digits) and the settings of docs/operations.md into .env.
services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${PUBLIC_URL:?} --to wallet:3000
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    restart: unless-stopped

  wallet:
    build: .
    command: serve --host 0.0.0.0 --metrics-port 9464 --metrics-host 0.0.0.0
    env_file: .env
    environment:
      WALLET_MODE: live
      DATABASE_URL: postgres://wallet:${POSTGRES_PASSWORD:?}@database/wallet
      TRUSTED_PROXIES: 172.28.0.0/24
    depends_on:
      database: { condition: service_healthy }
    healthcheck:
      test: node -e "fetch('http://127.0.0.1:3000/ready').then((reply) => process.exit(Number(!reply.ok)))"
    init: true
    stop_grace_period: 90s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: wallet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username wallet
      interval: 5s
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.0.0/24 }]

volumes:
  certificates:
  database:
