{% if ticket.status == "approved" %}
  <p class="notice tone-success">{% icon "circle-check" %}{% blocktranslate with name=ticket.decided_by.full_name time=ticket.decided_at|date_time %}Approved by {{ name }} · {{ time }}{% endblocktranslate %}</p>
{% elif ticket.status == "rejected" %}
  <div class="notice tone-danger">
    {% icon "circle-xmark" %}
    <div class="row-text">
      <strong>{% blocktranslate with name=ticket.decided_by.full_name time=ticket.decided_at|date_time %}Rejected by {{ name }} · {{ time }}{% endblocktranslate %}</strong>
      <p class="multiline">{{ ticket.rejection_reason }}</p>
    </div>
  </div>
{% elif ticket.status == "voided" %}
  <p class="notice tone-warning">{% icon "ban" %}{% translate "This ticket was voided. It will not be signed or billed." %}</p>
{% elif not ticket.is_locked %}
  <p class="notice tone-primary">{% icon "circle-info" %}{% translate "You can price and approve this ticket once the customer has signed it in the app." %}</p>
{% endif %}
