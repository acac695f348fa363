<div class="section-header">
  <h2>{% translate "Held back" %} ({{ preview.held_weeks|length|floatformat:"g" }})</h2>
  {% if is_held_list %}
    <a href="{{ request.path }}{% querystring list=None page=None %}">{% translate "Show hours to export" %}</a>
  {% elif preview.held_weeks|length > 10 %}
    <a href="{% querystring list='held' page=None %}">{% translate "Show everyone held back" %}</a>
  {% endif %}
</div>
<ul class="card rows" aria-label="{% translate 'Held back' %}">
  {% if is_held_list %}
    {% for worker, held_week in page %}{% include "payroll/parts/held_week.html" %}{% endfor %}
  {% else %}
    {% for worker, held_week in preview.held_weeks|slice:":10" %}{% include "payroll/parts/held_week.html" %}{% endfor %}
  {% endif %}
</ul>
