{% extends "payroll/layout.html" %}

{% block content %}
  {% if page and integration.destination == "none" %}
    <p class="notice tone-primary">{% icon "circle-info" %}{% translate "Delivery is set to download only. Download each new file and import it into your payroll system." %}</p>
  {% endif %}
  {% include "integrations/parts/history.html" %}
{% endblock %}
