import io

import openpyxl
from django.core.files.uploadedfile import SimpleUploadedFile


def create_csv_file(text, encoding="utf-8"):
    return SimpleUploadedFile("list.csv", text.encode(encoding))


def create_workbook(rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def create_xlsx_file(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return SimpleUploadedFile("list.xlsx", output.getvalue())
