{% extends "office/dialog.html" %}

{% block title %}{% include "integrations/parts/export_label.html" %}{% endblock %}
{% block subtitle %}{{ integration.get_format_display }} · {{ integration.destination_label }}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  <div class="field-row" hx-get="{{ request.path }}" hx-trigger="input delay:250ms" hx-include="closest form" hx-target="#export-summary" hx-select="#export-summary > *" hx-sync="this:replace">
    {{ form.period_start.as_field_group }}{{ form.period_end.as_field_group }}
  </div>
  <div id="export-summary" class="stack" aria-live="polite">
    {% if invoices %}
      <p class="notice tone-primary">
        {% icon "circle-info" %}
        {% blocktranslate count count=invoices.ticket_count with total=invoices.total_cents|money %}{{ count }} approved ticket to bill, for {{ total }}.{% plural %}{{ count }} approved tickets to bill, for {{ total }}.{% endblocktranslate %}
        {% translate "A ticket is billed only once." %}
      </p>
      {% if invoices.earliest_skipped_date %}
        <p class="notice tone-warning">
          {% icon "triangle-exclamation" %}
          {% blocktranslate with day=invoices.earliest_skipped_date|full_date %}Some older approved tickets were never billed. To include them, start on {{ day }}.{% endblocktranslate %}
        </p>
      {% endif %}
      {% if invoices.project_names_without_customer %}
        <p class="notice tone-warning">
          {% icon "triangle-exclamation" %}
          {% blocktranslate with names=invoices.project_names_without_customer|join:", " %}A project with no customer is billed under its own name: {{ names }}.{% endblocktranslate %}
        </p>
      {% endif %}
    {% elif job_cost %}
      <p class="notice tone-primary">
        {% icon "circle-info" %}
        {% blocktranslate with hours=job_cost.total_minutes|hours %}{{ hours }} approved hours to export. Hours in earlier files are not repeated.{% endblocktranslate %}
      </p>
      {% if job_cost.held_worker_count %}
        <p class="notice tone-warning">
          {% icon "triangle-exclamation" %}
          {% blocktranslate count count=job_cost.held_worker_count %}{{ count }} person is held back until their week is approved.{% plural %}{{ count }} people are held back until their weeks are approved.{% endblocktranslate %}
        </p>
      {% endif %}
    {% endif %}
  </div>
{% endblock %}

{% block submit_label %}{% translate "Export" context "verb" %}{% endblock %}
