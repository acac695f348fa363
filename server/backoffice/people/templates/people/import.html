{% extends "imports/page.html" %}

{% block title %}{% translate "Import people" %}{% endblock %}
{% block breadcrumb %}{% include "people/breadcrumb.html" %}{% endblock %}

{% block instructions %}
  <p>{% translate "Columns for First name and Last name. Optional: Employee number, Email, Phone, Role, Trade, Language, Pay rate and Projects." %}</p>
  <p class="muted">{% translate "People already on your list are updated, never added twice. An empty cell changes nothing. A first pay rate also prices the hours already worked, and a changed one starts today." %}</p>
{% endblock %}
