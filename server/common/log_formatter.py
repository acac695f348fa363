import logging
import re

# PostgreSQL's DETAIL line quotes the refused row or key, which can be an API token.
DATABASE_DETAIL_PATTERN = re.compile(r"^DETAIL: .*", re.MULTILINE)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return DATABASE_DETAIL_PATTERN.sub("DETAIL: [redacted]", super().format(record))
