{% if has_hours %}
  {% include "analytics/parts/week_chart.html" %}
{% else %}
  {% empty_state "chart-column" _("No hours yet") _("A shift counts once it is clocked out.") %}
{% endif %}
