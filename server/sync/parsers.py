from common.parsers import DepthLimitedJSONParser


class SyncJSONParser(DepthLimitedJSONParser):
    """Lets NaN and Infinity through, so that validation rejects their item and not the whole batch."""

    strict = False
