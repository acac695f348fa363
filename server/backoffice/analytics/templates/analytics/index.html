{% extends "office/base.html" %}

{% block title %}{% translate "Analytics" %}{% endblock %}
{% block subtitle %}{% translate "Hours, cost and progress by project. Open any figure to see what is behind it." %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'analytics/analytics.css' %}">{% endblock %}

{% block content %}
  {% if summary %}
    <form class="filters" {% filter_attributes %}>
      {{ filter_form.project.as_field_group }}
      <div class="segmented" role="radiogroup" aria-label="{% translate 'Period' %}">
        {% for day_count in day_counts %}
          <label>
            <input type="radio" name="days" value="{{ day_count }}" {% if day_count == period.day_count %}checked{% endif %}>
            {% blocktranslate %}{{ day_count }} days{% endblocktranslate %}
          </label>
        {% endfor %}
      </div>
    </form>

    <div id="results" class="stack">
      {% include "analytics/parts/tiles.html" %}
      <div class="columns with-aside">
        <section class="card stack">
          <h2>{% translate "Hours by week" %}</h2>
          {% if summary.totals.worked_minutes %}
            <a class="chart-total" href="{{ hours_url }}">{{ summary.totals.worked_minutes|duration }}</a>
            {% include "analytics/parts/week_chart.html" %}
          {% else %}
            {% empty_state "chart-column" _("No hours in this period") _("They appear when someone clocks out.") %}
          {% endif %}
        </section>
        <div class="stack">
          {% include "analytics/parts/costs.html" %}
          {% if summary.cost_codes %}{% include "analytics/parts/cost_codes.html" %}{% endif %}
        </div>
      </div>
      <small>
        {{ period.project.name }} · {{ period.start_date|month_day }} – {{ period.end_date|month_day }}.
        {% translate "A shift counts once it has ended, as on the timesheets." %}
      </small>
    </div>
  {% else %}
    {% include "analytics/parts/no_projects.html" %}
  {% endif %}
{% endblock %}
