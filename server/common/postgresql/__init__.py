"""The database backend named in `settings.DATABASES`."""
