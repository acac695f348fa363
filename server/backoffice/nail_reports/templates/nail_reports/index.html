{% extends "nail_reports/list_base.html" %}

{% block results %}
  {% if page %}
    {% include "nail_reports/parts/report_table.html" with reports=page has_project_names=True %}
  {% elif filter_form.has_changed %}
    <div class="card">{% empty_state "hammer" _("No reports match these filters") url=request.path action=_("Clear filters") %}</div>
  {% else %}
    <div class="card">{% empty_state "hammer" _("No nail reports yet") _("Foremen write them in the app, under Reports.") %}</div>
  {% endif %}
{% endblock %}
