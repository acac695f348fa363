<button class="account-button" type="button" popovertarget="account-menu">
  <span class="avatar" aria-hidden="true">{{ request.user|initials }}</span>
  <span class="account-name"><strong>{{ request.user.full_name }}</strong> <small>{{ request.user.company.name }}</small></span>
</button>
<div id="account-menu" class="account-menu" popover>
  <p class="row-text"><span class="row-title">{{ request.user.full_name }}</span> <small>{{ request.user.company.name }}</small></p>
  {% if request.user.language == "es" %}
    <button type="button" lang="en" hx-post="{% url 'sign_in:language' 'en' %}">{% icon "language" %}English</button>
  {% else %}
    <button type="button" lang="es" hx-post="{% url 'sign_in:language' 'es' %}">{% icon "language" %}Español</button>
  {% endif %}
  <form method="post" action="{% url 'sign_in:sign_out' %}">
    {% csrf_token %}
    <button>{% icon "right-from-bracket" %}{% translate "Sign out" %}</button>
  </form>
</div>
