# One machine, with HTTPS:  DOMAIN=learn.example.edu docker compose up -d
# The setup link is in:     docker compose logs vlm
services:
  vlm:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    environment:
      PUBLIC_URL: https://${DOMAIN:-localhost}
      # Only the proxy can reach this container.
      TRUST_PROXY: uniquelocal
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    volumes:
      - data:/data
      - models:/models
      - backups:/backups
    healthcheck:
      test: [CMD, node, -e, "fetch('http://127.0.0.1:4000/health').then((r) => process.exit(r.ok ? 0 : 1))"]

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:-localhost} --to vlm:4000
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data

volumes:
  data:
  models:
  backups:
  certificates:
