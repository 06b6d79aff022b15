"""Creates or drops the database named by DATABASE_URL: manage_database.py create|drop."""

import os
import sys

import psycopg
from psycopg import conninfo, sql


def manage_database(action: str, url: str) -> None:
    name = conninfo.conninfo_to_dict(url)["dbname"]
    identifier = sql.Identifier(str(name))
    with psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        exists = connection.execute(query, [name]).fetchone() is not None
        if action == "create" and not exists:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        elif action == "drop" and exists:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))


try:
    manage_database(sys.argv[1], os.environ["DATABASE_URL"])
except psycopg.Error as error:
    sys.exit(
        "Start PostgreSQL, or set DATABASE_URL to a role that may create databases "
        f"({str(error).splitlines()[0]})."
    )
