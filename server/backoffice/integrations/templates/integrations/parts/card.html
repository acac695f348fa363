<section class="card stack integration-card" aria-labelledby="{{ integration.target }}-title">
  <div class="row">
    {% include "integrations/parts/target_icon.html" with target=integration.target %}
    <div class="row-text">
      <h2 id="{{ integration.target }}-title">{{ integration.get_target_display }}</h2>
      <small>
        {% if integration.target == "payroll" %}{% translate "Hours by person and week" %}
        {% elif integration.target == "accounting" %}{% translate "T&M tickets as invoices" %}
        {% else %}{% translate "Hours by project and cost code" %}{% endif %}
      </small>
    </div>
  </div>

  <dl class="details">
    <dt>{% translate "Status" %}</dt>
    <dd id="{{ integration.target }}-status" class="cluster" data-live="exports">
      {% if card.failed_count %}
        {% blocktranslate count count=card.failed_count asvar failed_label %}{{ count }} failed{% plural %}{{ count }} failed{% endblocktranslate %}
        {% chip failed_label "danger" icon="circle-exclamation" %}
      {% elif card.latest_export %}
        {% include "integrations/parts/status_chip.html" with export=card.latest_export %}
        {% if card.latest_export.sent_at %}<small>{{ card.latest_export.sent_at|full_date }}</small>{% endif %}
      {% else %}
        {% chip _("Not used yet") %}
      {% endif %}
    </dd>
    <dt>{% translate "Format" %}</dt>
    <dd>{{ integration.get_format_display }}</dd>
    <dt>{% translate "Delivery" %}</dt>
    <dd>
      {{ integration.destination_label }}
      {% if request.user.role == "admin" and integration.destination != "none" %}
        <div class="cluster">
          <button class="link-button" aria-haspopup="dialog" hx-post="{% url 'integrations:test' integration.target %}" hx-target="#dialog" hx-sync="this:drop">{% translate "Send a test" %}</button>
          {% if integration.destination == "webhook" %}
            {% url "integrations:secret" integration.target as secret_url %}
            <button class="link-button" {% dialog_attributes secret_url %}>{% translate "Signing secret" %}</button>
          {% endif %}
        </div>
      {% endif %}
    </dd>
  </dl>

  <div class="cluster">
    {% if integration.target == "payroll" %}
      <a class="button primary small" href="{% url 'payroll:index' %}">{% translate "Open Payroll" %}</a>
    {% else %}
      {% url "integrations:export" integration.target as export_url %}
      <button id="export-{{ integration.target }}" class="button primary small" {% dialog_attributes export_url %}>{% include "integrations/parts/export_label.html" %}</button>
    {% endif %}
    {% if request.user.role == "admin" %}
      {% url "integrations:edit" integration.target as edit_url %}
      <button id="edit-{{ integration.target }}" class="button small" {% dialog_attributes edit_url %}>{% translate "Set up" context "verb" %}</button>
    {% endif %}
  </div>
</section>
