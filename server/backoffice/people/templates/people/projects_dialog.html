{% extends "office/dialog.html" %}

{% block title %}{% translate "Change projects" %}{% endblock %}
{% block subtitle %}{{ person.full_name }}{% endblock %}

{% block footer %}
  {% if form.projects|length %}{{ block.super }}{% else %}<button class="button primary" type="button" data-close-dialog>{% translate "Done" %}</button>{% endif %}
{% endblock %}

{% block content %}
  {% if form.projects|length %}{{ form }}{% else %}<p class="muted">{% translate "There are no active projects. An admin creates them in the app." %}</p>{% endif %}
{% endblock %}
