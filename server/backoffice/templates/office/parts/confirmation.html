<dialog id="confirmation" class="dialog" role="alertdialog" aria-labelledby="confirmation-question">
  <form class="dialog-form narrow" method="dialog">
    <p id="confirmation-question" class="confirmation-question"></p>
    <div class="dialog-footer">
      <button class="button" value="">{% translate "Go back" %}</button>
      <button class="button primary" value="confirm"></button>
    </div>
  </form>
</dialog>
