{% extends "payroll/layout.html" %}

{% block content %}
  <form class="filters" {% filter_attributes %}>
    {% for field in form %}
      <div class="filter-control"><label for="{{ field.auto_id }}">{{ field.label }}</label><input id="{{ field.auto_id }}" type="date" name="{{ field.name }}" value="{{ field.value }}"></div>
    {% endfor %}
  </form>

  <div id="results" class="stack" data-live="exports timeEntries users">
    {% if period %}
      {% include "payroll/parts/notices.html" %}
      {% include "payroll/parts/summary.html" %}
      {% if preview.held_weeks or is_held_list %}{% include "payroll/parts/held_weeks.html" %}{% endif %}
      {% if not is_held_list %}{% include "payroll/parts/workers.html" %}{% endif %}
      {% pagination page %}
    {% else %}
      {% for field in form %}
        {% for error in field.errors %}<p class="notice tone-danger" role="alert">{% icon "circle-exclamation" %}{{ field.label }}: {{ error }}</p>{% endfor %}
      {% endfor %}
    {% endif %}
  </div>
{% endblock %}
