{% extends "analytics/rows_base.html" %}

{% block title %}{% translate "T&M billed" %}{% endblock %}

{% block content %}
  {% if page %}
    {% include "tickets/parts/ticket_table.html" %}
    {% pagination page %}
  {% else %}
    <div class="card">{% empty_state "file-signature" _("Nothing billed in this period") _("A ticket counts once it is signed and approved.") %}</div>
  {% endif %}
{% endblock %}
