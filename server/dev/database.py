"""Creates and drops the database that Django's settings name."""

from typing import Any

import psycopg
from django.db import connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = connection.get_connection_params() | {"dbname": "postgres", "autocommit": True}
    return psycopg.connect(**parameters)


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as maintenance:
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(connection.settings_dict["NAME"])
    connection.close()
    connection.close_pool()  # type: ignore[attr-defined]
    with connect_to_maintenance_database() as maintenance:
        maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
