{% for option in people %}
  <div role="option" data-id="{{ option.id }}" data-name="{{ option.full_name }}">{% person option %}<small>{{ option.employee_number }}</small></div>
{% empty %}
  <div role="option" aria-disabled="true">{% translate "Nobody matches that search." %}</div>
{% endfor %}
{% if has_more %}<div role="option" aria-disabled="true">{% translate "Keep typing to find more people." %}</div>{% endif %}
