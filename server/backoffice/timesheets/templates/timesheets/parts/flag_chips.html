{% load time_entries %}
{% for flag in flags %}{% with label=flag|flag_label %}{% chip label.title flag|flag_tone %}{% endwith %}{% endfor %}
