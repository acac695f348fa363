{% with pricing=priced_ticket.pricing %}
  <dl class="ticket-totals">
    {% include "tickets/parts/subtotal.html" with label=_("Labor") cents=pricing.labor_cents markup_percent=pricing.labor_markup_percent markup_cents=pricing.labor_markup_cents is_unpriced=priced_ticket.has_unpriced_labor %}
    {% include "tickets/parts/subtotal.html" with label=_("Materials") cents=pricing.material_cents markup_percent=pricing.material_markup_percent markup_cents=pricing.material_markup_cents %}
    {% include "tickets/parts/subtotal.html" with label=_("Equipment") cents=pricing.equipment_cents markup_percent=pricing.equipment_markup_percent markup_cents=pricing.equipment_markup_cents %}
    <div class="ticket-grand-total">
      <dt>{% translate "Grand total" %}</dt>
      <dd>{% if priced_ticket.has_unpriced_labor %}–{% else %}{{ pricing.grand_total_cents|money }}{% endif %}</dd>
    </div>
  </dl>
{% endwith %}
