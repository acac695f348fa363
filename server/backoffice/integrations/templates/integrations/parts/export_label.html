{% if integration.target == "payroll" %}{% translate "Export payroll" %}
{% elif integration.target == "accounting" %}{% translate "Export invoices" %}
{% else %}{% translate "Export job cost" %}{% endif %}
