{% extends "office/base.html" %}

{% block title %}{% translate "T&M tickets" %}{% endblock %}
{% block subtitle %}{% translate "Extra work from the field. Signed tickets come first." %}{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <form class="filters" {% filter_attributes %}>{{ filter_form }}</form>
  <div id="results" class="stack" data-live="tickets">
    {% if page %}
      {% include "tickets/parts/ticket_table.html" with tickets=page has_project_names=True %}
      {% pagination page %}
    {% elif filter_form.has_changed %}
      <div class="card">{% empty_state "file-signature" _("No tickets match these filters") url=request.path action=_("Clear filters") %}</div>
    {% else %}
      <div class="card">{% empty_state "file-signature" _("No tickets yet") _("Foremen write them in the app, under Reports.") %}</div>
    {% endif %}
  </div>
{% endblock %}
