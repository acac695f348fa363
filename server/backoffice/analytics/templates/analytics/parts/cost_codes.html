<section class="card stack">
  <h2>{% translate "Hours by cost code" %}</h2>
  {% for row in summary.cost_codes %}
    {% with value=row.worked_minutes value_label=row.worked_minutes|duration max_value=summary.totals.worked_minutes %}
      {% if row.cost_code %}
        {% capture as url %}{{ hours_url }}&amp;cost_code={{ row.cost_code.id }}{% endcapture %}
        {% capture as label %}{{ row.cost_code.code }} {{ row.cost_code.name }}{% endcapture %}
        {% include "analytics/parts/figure_bar.html" %}
      {% else %}
        {% include "analytics/parts/figure_bar.html" with url=hours_url|add:"&subset=no_cost_code" label=_("No cost code") color_class="muted" %}
      {% endif %}
    {% endwith %}
  {% endfor %}
</section>
