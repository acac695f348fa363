"""US Spanish writes numbers as US English does. Django's defaults for `es` are Spain's."""

DECIMAL_SEPARATOR = "."
THOUSAND_SEPARATOR = ","
