{% extends "review/layout.html" %}

{% block subtitle %}{% translate "A phone sent these, and the server refused them. They count only if you accept them." %}{% endblock %}

{% block results %}
  {% for row in rows %}
    {% include "review/parts/rejection.html" with item=row.item %}
  {% endfor %}
{% endblock %}

{% block empty_state %}
  {% empty_state "circle-check" _("No refused records") _("Punches and reports that the server could not accept show up here.") %}
{% endblock %}
