<dt>{{ label }}</dt>
<dd>{% if is_unpriced %}{% translate "No rate" %}{% else %}{{ cents|money }}{% endif %}</dd>
{% if markup_cents and not is_unpriced %}
  <dt class="ticket-markup">{% translate "Markup" %} {{ markup_percent|quantity }}%</dt>
  <dd class="muted">{{ markup_cents|money }}</dd>
{% endif %}
