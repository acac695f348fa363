<ul class="chart-legend">
  {% for pay_class, label in chart.legend.items %}<li class="pay-class-{{ pay_class }}">{{ label }}</li>{% endfor %}
</ul>
<svg class="week-chart" height="{{ chart.height }}" role="group" aria-label="{% translate 'Hours by week' %}">
  {% for column in chart.columns %}
    <svg x="{{ column.x }}" width="{{ column.width }}" role="none">
      <a href="{{ column.url }}">
        <title>{% blocktranslate with start=column.week.start_date|month_day end=column.week.end_date|month_day total=column.week.worked_minutes|duration overtime=column.week.overtime_minutes|duration double_time=column.week.double_time_minutes|duration %}{{ start }} – {{ end }}: {{ total }}, with {{ overtime }} overtime and {{ double_time }} double time{% endblocktranslate %}</title>
        <rect class="week-chart-column" width="100%" height="100%" rx="8"/>
        <g class="week-chart-bar">
          {% for segment in column.segments %}
            <rect class="pay-class-{{ segment.pay_class }}" x="10%" y="{{ segment.y }}" width="80%" height="{{ segment.height }}"/>
          {% empty %}
            <rect x="10%" y="{{ chart.baseline_y|add:-3 }}" width="80%" height="3"/>
          {% endfor %}
        </g>
        <text class="week-chart-value" x="50%" y="{{ column.top_y }}" dy="-7">{{ column.week.worked_minutes|hours:0 }}</text>
        {% if column.has_date_label %}
          <text class="week-chart-date" x="50%" y="{{ chart.baseline_y }}" dy="19">{{ column.week.start_date|month_day }}</text>
        {% endif %}
      </a>
    </svg>
  {% endfor %}
</svg>
