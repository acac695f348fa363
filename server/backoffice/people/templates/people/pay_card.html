<section>
  <div class="section-header">
    <h2>{% translate "Pay rate" %}</h2>
    {% if can_edit %}
      {% url "people:pay_rate" person.id as pay_rate_url %}
      <button id="set-pay-rate" class="link-button" {% dialog_attributes pay_rate_url %}>{% translate "Set pay rate" %}</button>
    {% endif %}
  </div>
  <ul class="card rows">
    {% for rate in pay_rates reversed %}
      <li class="row">
        <span class="row-text">
          <span class="row-title">{% blocktranslate with amount=rate.hourly_rate_cents|money %}{{ amount }} per hour{% endblocktranslate %}</span>
          <small>
            {% if forloop.last %}{% translate "From the start" %}
            {% else %}{% blocktranslate with date=rate.effective_from|full_date %}From {{ date }}{% endblocktranslate %}{% endif %}
          </small>
        </span>
        {% if rate == current_pay_rate %}{% chip _("In effect") "success" %}{% elif rate.effective_from > today %}{% chip _("Scheduled") "primary" %}{% endif %}
      </li>
    {% empty %}
      <li class="row muted">{% translate "No pay rate yet. It is used to estimate labor cost, and only admins see it." %}</li>
    {% endfor %}
  </ul>
</section>
