{% extends "office/base.html" %}

{% block title %}{% blocktranslate with number=ticket.number %}Ticket {{ number }}{% endblocktranslate %}{% endblock %}
{% block subtitle %}{{ ticket.project.name }} · {{ ticket.date|full_date }}{% endblock %}
{% block breadcrumb %}<a href="{% url 'tickets:index' %}">{% icon "chevron-left" %}{% translate "T&M tickets" %}</a>{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{% static 'photos/photos.css' %}">
  <link rel="stylesheet" href="{% static 'tickets/tickets.css' %}">
{% endblock %}

{% block actions %}
  {% url "tickets:email" ticket.id as email_url %}
  {% url "tickets:reject" ticket.id as reject_url %}
  {% url "tickets:approve" ticket.id as approve_url %}
  <div id="ticket-actions" class="cluster" data-live="tickets">
    <a class="button" href="{% url 'tickets:pdf' ticket.id %}">{% icon "download" %}{% translate "Download PDF" %}</a>
    {% if ticket.is_locked %}<button id="email-button" class="button" {% dialog_attributes email_url %}>{% icon "envelope" %}{% translate "Email PDF" %}</button>{% endif %}
    {% if ticket.status == "signed" %}
      <button class="button danger" {% dialog_attributes reject_url %}>{% translate "Reject" %}</button>
      <button class="button primary" {% dialog_attributes approve_url %}>{% translate "Price and approve" %}</button>
    {% endif %}
  </div>
{% endblock %}

{% block content %}
  <div id="ticket" class="stack" data-live="tickets">
    {% include "tickets/parts/status_notice.html" %}
    <div class="ticket-columns">
      <div class="stack ticket-lines">
        <section class="card stack">
          <div class="section-header"><h2>{% translate "Work done" %}</h2>{% include "tickets/parts/status_chip.html" %}</div>
          {% if ticket.description %}<p class="multiline">{{ ticket.description }}</p>{% endif %}
          {% if photos %}{% include "photos/parts/photo_grid.html" %}{% endif %}
          <small>{% blocktranslate with name=ticket.author.full_name %}Written by {{ name }}{% endblocktranslate %}</small>
        </section>
        {% if labor_rows %}{% include "tickets/parts/labor_table.html" %}{% endif %}
        {% if ticket.material_lines %}
          {% include "tickets/parts/cost_table.html" with lines=ticket.material_lines title=_("Materials") quantity_title=_("Quantity") cost_title=_("Unit cost") %}
        {% endif %}
        {% if ticket.equipment_lines %}
          {% include "tickets/parts/cost_table.html" with lines=ticket.equipment_lines title=_("Equipment") quantity_title=_("Hours") cost_title=_("Rate") unit="h" %}
        {% endif %}
      </div>

      <div class="stack">
        <section class="card stack">
          <h2>{% translate "Billing" %}</h2>
          {% include "tickets/parts/totals.html" %}
          {% if ticket.status != "approved" %}<small>{% translate "Not billed. These amounts use today's rates and the project's markups." %}</small>{% endif %}
        </section>
        {% if ticket.is_locked %}
          <section class="card stack">
            <h2>{% translate "Customer signature" %}</h2>
            <img class="ticket-signature" src="{% url 'tickets:signature' ticket.id %}" alt="{% blocktranslate with name=ticket.signature.signer_name %}Signature of {{ name }}{% endblocktranslate %}">
            <p class="row-text"><span class="row-title">{{ ticket.signature.signer_name }}</span><small>{{ ticket.signature.signed_at|date_time }}</small></p>
            <small>{{ ticket.signature.statement }}</small>
          </section>
        {% endif %}
        {% if sent_emails %}
          <section class="card">
            <h2>{% translate "Copies sent" %}</h2>
            <ul class="rows">
              {% for sent_email in sent_emails %}
                <li class="row"><span class="row-text">{{ sent_email.email }}<small>{{ sent_email.sent_at|date_time }}</small></span></li>
              {% endfor %}
            </ul>
          </section>
        {% endif %}
      </div>
    </div>
  </div>
{% endblock %}
