{% extends "review/layout.html" %}

{% block subtitle %}{% translate "Workers report wrong or missing time from the app. Fix the time, then answer." %}{% endblock %}

{% block results %}
  {% for record, day_entries in rows %}
    <article class="card review-card">
      <header>
        <h2>{% person record.user detail=record.date|long_date|capfirst %}</h2>
        {% if record.resolved_at %}
          {% chip _("Answered") "success" icon="check" %}
        {% else %}
          {% url "review:answer_request" record.id as answer_url %}
          <button class="button primary small" {% dialog_attributes answer_url %}>{% icon "reply" %}{% translate "Answer" context "verb" %}</button>
        {% endif %}
      </header>
      <div class="stack">
        <div>
          <small>{{ record.user.full_name }} · {{ record.created_at|date_time }}</small>
          <blockquote class="quotation">{{ record.message }}</blockquote>
        </div>
        {% include "review/parts/decision.html" %}
      </div>
      {% include "review/parts/day_entries.html" with person_id=record.user_id day=record.date %}
    </article>
  {% endfor %}
{% endblock %}

{% block empty_state %}
  {% empty_state "circle-check" _("No reported problems") _("When a worker taps “Report a problem” in My hours, it shows up here.") %}
{% endblock %}
