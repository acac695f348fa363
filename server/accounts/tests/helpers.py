import re


def read_email_code(body):
    return re.search(r"\d{6}", body).group()
