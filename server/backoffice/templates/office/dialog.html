<form class="dialog-form {% block dialog_class %}{% endblock %}" hx-post="{% block action %}{{ request.get_full_path }}{% endblock %}" hx-target="#dialog" hx-sync="this:drop" {% if form.is_multipart %}hx-encoding="multipart/form-data"{% endif %} novalidate>
  <div class="dialog-header">
    <h2 id="dialog-title">{% block title %}{% endblock %}</h2>
    <p class="muted">{% block subtitle %}{% endblock %}</p>
  </div>
  <div class="dialog-body stack">{% block content %}{{ form }}{% endblock %}</div>
  <div class="dialog-footer">
    {% block footer %}
      <button class="button" type="button" data-close-dialog>{% translate "Cancel" %}</button>
      <button class="button {% block submit_class %}primary{% endblock %}">{% block submit_label %}{% translate "Save" %}{% endblock %}</button>
    {% endblock %}
  </div>
  <button class="icon-button dialog-close" type="button" data-close-dialog aria-label="{% translate 'Close' %}">{% icon "xmark" %}</button>
</form>
