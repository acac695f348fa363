<td>{% if record.is_active %}{% chip _("In use") "success" %}{% else %}{% chip _("Hidden") %}{% endif %}</td>
<td class="row-actions">
  {% url route record.id as edit_url %}
  <button id="edit-{{ record.id }}" class="link-button" {% dialog_attributes edit_url %}>{% translate "Edit" %}<span class="visually-hidden"> {{ record.name }}</span></button>
</td>
