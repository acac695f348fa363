{% if target == "payroll" %}{% icon_tile "money-check-dollar" %}
{% elif target == "accounting" %}{% icon_tile "file-invoice-dollar" %}
{% else %}{% icon_tile "helmet-safety" %}{% endif %}
