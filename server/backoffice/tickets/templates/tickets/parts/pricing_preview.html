{% if priced_ticket %}{% include "tickets/parts/totals.html" %}{% endif %}
{% if priced_ticket and not priced_ticket.has_unpriced_labor %}
  <input type="hidden" name="expected_grand_total_cents" value="{{ priced_ticket.pricing.grand_total_cents }}">
{% else %}
  {# No total equals -1, so a ticket cannot be approved before its total has been displayed. #}
  <input type="hidden" name="expected_grand_total_cents" value="-1">
  <p class="notice tone-warning">
    {% icon "triangle-exclamation" %}
    <span>
      {% translate "The total needs a priced rate class for each person, and a percentage for each markup." %}
      <a href="{% url 'rates:index' %}">{% translate "Rates and codes" %}</a>
    </span>
  </p>
{% endif %}
