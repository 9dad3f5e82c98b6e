"""The server of `npm run dev`: creates the database, migrates and serves on the LAN."""

import os

import django
import psycopg
import uvicorn
from django.core.management import call_command

from dev.database import create_database_if_missing

# Every interface by default, so that a phone can connect.
HOST = os.environ.get("DEV_SERVER_HOST", "0.0.0.0")
PORT = 8000


def main() -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings.development"
    django.setup()
    try:
        create_database_if_missing()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        print(f"Server not started: start PostgreSQL or set DATABASE_URL ({cause}).")
        return

    call_command("migrate", verbosity=0)
    print(f"Server starting on port {PORT}. Sign-in codes are printed here.", flush=True)
    uvicorn.run(
        "config.asgi:application",
        host=HOST,
        port=PORT,
        lifespan="off",
        log_level="warning",
        reload=True,
        reload_dirs=["accounts", "billing", "config", "dev", "sync"],
    )


if __name__ == "__main__":
    main()
