{% extends "public/layout.html" %}

{% block title %}{% translate "Privacy and retention policy" %}{% endblock %}
{% block card_class %}wide{% endblock %}
{% block footer %}{% endblock %}

{% block content %}
  {% include "public/language_link.html" %}
  <p>{% translate "Hourbeam is a time clock and field record for construction crews. Your employer runs this server and is responsible for the data on it. Hourbeam shows no ads and sells no data." %}</p>

  <section class="prose">
    <h2>{% translate "What is collected, and why" %}</h2>
    <ul>
      <li>{% translate "Your name, email, phone number, language, role, trade, employee number and pay rate, to sign you in and prepare payroll." %}</li>
      <li>{% translate "Your punches and breaks, with the time, an identifier of the phone and the face match score, to record your hours. Refused attempts to clock in are recorded too." %}</li>
      <li>{% translate "Your precise location when you punch, try to punch or take a site photo, to confirm that you are on site. A photo from your library keeps the place where it was taken. Location is never tracked in the background." %}</li>
      <li>{% translate "The site photos, notes, reports, tickets and customer signatures that you add, to document the work." %}</li>
      <li>{% translate "Crash reports, if your employer has turned them on. They go to Google Firebase Crashlytics with your user ID and details of your phone, and never with face data or photos." %}</li>
    </ul>
  </section>

  <section class="prose">
    <h2>{% translate "Face data" %}</h2>
    <p>{% translate "With your consent, your phone scans your face geometry and turns it into a list of numbers, called a template. This is biometric data. It is used only to confirm that it is you who punches, and that no two accounts have the same face. No picture from the face check is saved or sent." %}</p>
    <p>{% translate "The template is stored encrypted on this server, on your phone and on the phones of the supervisors of your projects. It is never sold, leased or traded, is in no export, and is shared with no one else unless the law requires it." %}</p>
    <p>{% translate "You can say no, or withdraw your consent at any time under More in the app. Your foreman then records your time." %}</p>
  </section>

  <section class="prose">
    <h2>{% translate "When face data is destroyed" %}</h2>
    <p>{% translate "Your template is permanently deleted from the server at the first of these events:" %}</p>
    <ul>
      <li>{% translate "You withdraw your consent or delete your account." %}</li>
      <li>{% translate "Your employer deactivates your account, as when your job ends, or resets your face." %}</li>
      <li>{% blocktranslate %}{{ retention_days }} days pass with no time recorded for you and no new face setup.{% endblocktranslate %}</li>
    </ul>
    <p>{% translate "Phones delete their copy when they next connect. A server backup keeps the encrypted template until that backup expires. The dates of your consent and of the deletion are kept as proof." %}</p>
  </section>

  <section class="prose">
    <h2>{% translate "Who sees your data" %}</h2>
    <ul>
      <li>{% translate "Coworkers see your name, role and trade, and the photos and draft tickets of projects that you share." %}</li>
      <li>{% translate "Foremen also see your time on their projects. Project managers and admins see all your time records and your contact details. Only admins see your pay rate." %}</li>
      <li>{% translate "Your employer can send hours and project records to its payroll, accounting and project management services, and tickets and reports to its customers." %}</li>
    </ul>
  </section>

  <section class="prose">
    <h2>{% translate "How other data is kept" %}</h2>
    <p>{% translate "Data is encrypted on its way to the server, and so is what the app stores on your phone. Time records, photos, reports and tickets are business records of your employer, and wage laws require it to keep time records. Hourbeam does not delete them automatically." %}</p>
  </section>

  <section class="prose">
    <h2>{% translate "Your choices" %}</h2>
    <p>{% translate "In the app you can see your hours and every change made to them, ask for a correction, and delete your account. For a copy of your data, or to report a privacy or security concern, contact the office of your employer." %}</p>
    <p><a href="{% url 'public:account_deletion' %}?language={{ language }}">{% translate "Delete your account" %}</a></p>
  </section>
{% endblock %}
