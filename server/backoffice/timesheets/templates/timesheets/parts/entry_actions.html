{% load time_entries %}
{% if not request.user|can_decide_time:entry.user_id %}
  <small>{% translate "Someone else must change or approve your own time." %}</small>
{% elif not entry.voided_at %}
  {% url "timesheets:void_entry" entry.id as void_url %}
  {% url "timesheets:edit_entry" entry.id as edit_url %}
  {% url "timesheets:approve_entry" entry.id entry.version as approval_url %}
  <button class="button danger {{ size }}" {% dialog_attributes void_url %}>{% translate "Void" %}</button>
  {% if entry.is_provisional %}
    <button class="button {{ size }}" hx-post="{{ approval_url }}"
            hx-confirm="{% blocktranslate with name=entry.user.full_name duration=entry.worked_minutes|duration %}{{ name }} did not clock out. Approve {{ duration }} anyway?{% endblocktranslate %}">{% translate "Approve" %}</button>
    <button class="button primary {{ size }}" {% dialog_attributes edit_url %}>{% icon "pen" %}{% translate "Set the time" %}</button>
  {% else %}
    <button class="button {{ size }}" {% dialog_attributes edit_url %}>{% icon "pen" %}{% translate "Edit" %}</button>
    {% if entry.is_awaiting_approval %}
      <button class="button primary {{ size }}" hx-post="{{ approval_url }}">{% icon "check" %}{% translate "Approve" %}</button>
    {% endif %}
  {% endif %}
{% endif %}
