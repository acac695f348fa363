<section>
  <div class="section-header"><h2>{% translate "Face check" %}</h2></div>
  <div class="card stack">
    <div class="chips">{% include "people/face_chip.html" %}</div>
    {% if is_admin %}
      {% with consent=person.face_consents.all.0 colleague=person.face_profile.duplicate_of %}
        {% if colleague %}
          <p class="notice tone-danger">{% icon "flag" %}{% blocktranslate with name=colleague.full_name %}This face looks like the one set up for {{ name }}. One person may be clocking in for both.{% endblocktranslate %}</p>
        {% endif %}
        {% if consent %}
          <dl class="details">
            <dt>{% translate "Consent given" %}</dt><dd>{{ consent.created_at|date_time }}</dd>
            <dt>{% translate "Consent text" %}</dt><dd>{% blocktranslate with version=consent.version language=consent.get_language_display %}Version {{ version }}, {{ language }}{% endblocktranslate %}</dd>
            <dt>{% translate "On the phone of" %}</dt><dd>{{ consent.recorded_by.full_name }}</dd>
            {% if consent.withdrawn_at %}<dt>{% translate "Withdrawn" %}</dt><dd>{{ consent.withdrawn_at|date_time }}</dd>{% endif %}
          </dl>
        {% else %}
          <p class="muted">{% translate "No consent on record. The app asks for it before the camera turns on." %}</p>
        {% endif %}
        {% if face_status != "not_enrolled" and not person.deactivated_at %}
          <ul class="rows">
            {% if colleague %}
              {% include "people/action_row.html" with action="dismiss-duplicate" label=_("Clear warning") description=_("You checked that they are different people.") %}
            {% endif %}
            {% include "people/action_row.html" with action="reset-face" label=_("Reset face") description=_("Deletes the face data and allows a new setup.") question=_("Reset this face? They must set it up again before they can clock in.") %}
            {% if face_status == "enrolled" %}
              {% include "people/action_row.html" with action="withdraw-consent" label=_("Withdraw consent") description=_("At their request. A foreman then records their time.") question=_("Withdraw consent and delete the face data?") %}
            {% endif %}
          </ul>
        {% endif %}
      {% endwith %}
    {% else %}
      <p class="muted">{% translate "An admin can see consent and reset a face." %}</p>
    {% endif %}
  </div>
</section>
