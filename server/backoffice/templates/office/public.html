{% extends "office/document.html" %}

{% block body %}
<body class="public">
  <header><a class="brand" href="{% url 'today:index' %}">{% include "office/parts/logo.html" %}Hourbeam</a></header>
  <main class="card stack public-card {% block card_class %}{% endblock %}">
    <h1>{{ page_title }}</h1>
    {% block content %}{% endblock %}
  </main>
  {% block footer %}
    <footer><a href="{% url 'public:privacy' %}?language={{ language }}">{% translate "Privacy and retention policy" %}</a></footer>
  {% endblock %}
</body>
{% endblock %}
