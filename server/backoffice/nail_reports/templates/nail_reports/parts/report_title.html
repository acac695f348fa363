{% if report.number %}{% blocktranslate with number=report.number %}Report {{ number }}{% endblocktranslate %}{% else %}{% translate "Draft report" %}{% endif %}
