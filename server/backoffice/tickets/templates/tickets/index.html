{% extends "office/base.html" %}

{% block title %}{% translate "T&M tickets" %}{% endblock %}
{% block subtitle %}{% translate "Extra work from the field. Signed tickets come first." %}{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <form class="filters" {% filter_attributes %}>{{ filter_form }}</form>
  <div id="results" class="stack" data-live="tickets">
    {% if page %}
      {% if signed_total.cents %}
        <p class="notice tone-primary">
          {% icon "file-signature" %}
          <span>
            {% translate "Signed T&M, not billed" %}: <strong>{{ signed_total.cents|money }}</strong>
            {% if signed_total.has_unpriced_labor %}{% translate "plus unpriced labor" %}{% endif %}
          </span>
        </p>
      {% endif %}
      {% include "tickets/parts/ticket_table.html" with has_project_names=True %}
      {% pagination page %}
    {% elif filter_form.has_changed %}
      <div class="card">{% empty_state "file-signature" _("No tickets match these filters") url=request.path action=_("Clear filters") %}</div>
    {% else %}
      <div class="card">{% empty_state "file-signature" _("No tickets yet") _("Foremen write them in the app, under Reports.") %}</div>
    {% endif %}
  </div>
{% endblock %}
