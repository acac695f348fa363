<p class="notice tone-danger" role="alert">
  {% icon "circle-exclamation" %}
  {% blocktranslate count count=invalid_row_count %}Nothing was imported. Fix {{ count }} row, then choose the file again.{% plural %}Nothing was imported. Fix {{ count }} rows, then choose the file again.{% endblocktranslate %}
</p>
{% include "imports/truncation_note.html" %}
<div class="card table-card">
  <table>
    <thead>
      <tr><th>{% translate "Row" %}</th><th>{% translate "Column" %}</th><th>{% translate "In the file" %}</th><th>{% translate "What to fix" %}</th></tr>
    </thead>
    <tbody>
      {% for error, message in rows %}
        <tr>
          <th scope="row" class="row-title">{{ error.row_number }}</th>
          <td>{{ error.header|default:"–" }}</td>
          <td class="import-value">{{ error.value|truncatechars:60|default:"–" }}</td>
          <td>{{ message }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
