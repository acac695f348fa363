{% load time_entries %}
<dl class="details">
  <dt>{% translate "Project" %}</dt>
  <dd>{{ entry.project.name }}</dd>
  {% if entry.cost_code %}
    <dt>{% translate "Cost code" %}</dt>
    <dd>{{ entry.cost_code.code }} {{ entry.cost_code.name }}</dd>
  {% endif %}
  <dt>{% translate "Shift" %}</dt>
  <dd>{{ entry.in_at|weekday_date|capfirst }} · {{ entry.in_at|time_range:entry.out_at }}</dd>
  {% for entry_break in entry.breaks %}
    <dt>{{ entry_break.type|break_label }}</dt>
    <dd>{{ entry_break.start|time_range:entry_break.end }}</dd>
  {% endfor %}
  <dt>{% translate "Hours" %}</dt>
  <dd><strong>{{ entry.worked_minutes|duration }}</strong></dd>
</dl>
