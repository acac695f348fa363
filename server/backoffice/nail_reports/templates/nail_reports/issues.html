{% extends "nail_reports/list_base.html" %}

{% block results %}
  {% if page %}
    {% include "nail_reports/parts/issue_list.html" with issues=page %}
  {% elif status == "open" %}
    <div class="card">{% empty_state "circle-check" _("No open issues") _("A failed item in a submitted report appears here.") %}</div>
  {% else %}
    <div class="card">{% empty_state "hammer" _("No resolved issues") _("An issue moves here once it is corrected.") %}</div>
  {% endif %}
{% endblock %}
