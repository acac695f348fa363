<section>
  <div class="section-header"><h2>{% translate "Access" %}</h2></div>
  <ul class="card rows">
    {% blocktranslate asvar revoke_question %}Revoke access? Anything on their phone that has not synced cannot upload until they sign in again. Last sync: {{ last_sync }}.{% endblocktranslate %}
    {% include "people/action_row.html" with action="revoke-access" label=_("Revoke access") description=_("For a lost phone. Signs them out everywhere at once.") question=revoke_question %}
    {% if person.deactivated_at %}
      {% include "people/action_row.html" with action="reactivate" label=_("Reactivate") description=_("Lets them sign in and set up their face again.") %}
    {% else %}
      {% include "people/action_row.html" with action="deactivate" tone="danger" label=_("Deactivate") description=_("For someone who has left. Time records are kept.") question=_("Deactivate this person? Their face data is deleted and they can no longer sign in. Their phone can still upload its waiting items for 14 days.") %}
    {% endif %}
  </ul>
</section>
