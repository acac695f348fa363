from typing import Any

from django.db.backends.postgresql import base
from django.db.backends.utils import CursorWrapper
from psycopg import Connection, OperationalError
from psycopg.types.datetime import TimestamptzLoader


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Connection:
        """Replace every pooled connection when one is found broken, as all are after a restart of PostgreSQL.

        `CONN_HEALTH_CHECKS` would discard them one by one with exponential backoff, until the request times out.
        """
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            return super().get_new_connection(conn_params)
        return connection

    def chunked_cursor(self) -> CursorWrapper:
        """Make `QuerySet.iterator` parse timestamps with psycopg's C loader, ten times as fast as Django's subclass.

        Both return UTC, the connection's time zone. For a query of a few rows, registering costs more than it saves.
        """
        cursor = super().chunked_cursor()
        cursor.adapters.register_loader("timestamptz", TimestamptzLoader)
        return cursor
