"""Check PostgreSQL and Redis, then create, migrate and optionally seed the database in DATABASE_URL."""

import argparse
import os
import sys

import django
import psycopg
import redis
from django.core.management import call_command
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_S = 3


def create_database(database_url: str, *, should_reset: bool) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
    ) as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--seed", action="store_true", help="create the demo company in an empty database")
    arguments = parser.parse_args()

    try:
        redis.Redis.from_url(
            os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_S, socket_timeout=CONNECT_TIMEOUT_S
        ).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot use the Redis server in REDIS_URL: {error}")

    try:
        create_database(os.environ["DATABASE_URL"], should_reset=arguments.reset)
    except psycopg.Error as error:
        sys.exit(f"Cannot use the PostgreSQL server in DATABASE_URL: {str(error).splitlines()[0]}")

    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    django.setup()
    call_command("migrate", verbosity=0)

    if arguments.seed:
        from dev.demo.seed import seed_demo_company  # Models can only be imported after django.setup().

        seed_demo_company()


if __name__ == "__main__":
    main()
