{% capture as labor_cost %}
  {% if summary.is_labor_cost_withheld %}{% translate "Admins only" %}
  {% elif summary.labor_cost_cents is None %}{% translate "No pay rates" %}
  {% else %}{{ summary.labor_cost_cents|money }}{% endif %}
{% endcapture %}
{% capture as billed_url %}{% url "analytics:billed_tickets" period.project.id %}?days={{ period.day_count }}{% endcapture %}

<section class="card stack">
  <h2>{% translate "Labor cost and T&M billed" %}</h2>
  {% include "analytics/parts/figure_bar.html" with url=hours_url label=_("Labor cost") value_label=labor_cost value=summary.labor_cost_cents max_value=max_cents %}
  {% include "analytics/parts/figure_bar.html" with url=billed_url label=_("T&M billed") value_label=summary.billed_cents|money value=summary.billed_cents max_value=max_cents color_class="text-success" %}
  <small>
    {% if summary.is_labor_cost_withheld %}
      {% translate "This labor cost would show one person's pay, so only admins see it." %}
    {% else %}
      {% translate "Labor cost is an estimate from pay rates, without taxes or benefits." %}
    {% endif %}
  </small>
  {% if summary.unrated_minutes %}
    <p class="notice tone-warning">
      {% icon "triangle-exclamation" %}
      <span>
        <a href="{{ hours_url }}&amp;subset=no_pay_rate">{% blocktranslate with duration=summary.unrated_minutes|duration %}{{ duration }} with no pay rate{% endblocktranslate %}</a>.
        {% translate "These hours are not in the labor cost." %}
      </span>
    </p>
  {% endif %}
</section>
