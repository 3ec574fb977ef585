{% extends "centered.html" %}
{% import "form_macros.html" as forms with context %}
{% block title %}{{ t("account.sign_up_title") }}{% endblock %}
{% block subtitle %}{{ t("account.sign_up_subtitle") }}{% endblock %}
{% block content %}
{% call forms.post_form() %}
<section class="card">
  <h2>{{ t("web.company") }}</h2>
  {{ forms.text_input("company_name", t("company.company_name"), maxlength=200, autocomplete="organization") }}
  <div class="columns">
    {{ forms.select_input("currency", t("company.currency"), currencies, t("company.currency_hint")) }}
    {{ forms.select_input("locale", t("company.language"), languages) }}
  </div>
</section>
<section class="card">
  <h2>{{ t("account.first_store") }}</h2>
  <div class="columns">
    {{ forms.text_input("store_name", t("company.store_name"), maxlength=200) }}
    {{ forms.select_input("time_zone", t("company.time_zone"), time_zones) }}
  </div>
</section>
<section class="card">
  <h2>{{ t("account.your_account") }}</h2>
  {{ forms.text_input("owner_name", t("account.your_name"), maxlength=200, autocomplete="name") }}
  {{ forms.email_input() }}
  {{ forms.new_password_input("password", t("account.password")) }}
  {{ forms.text_input("signup_token", t("account.signup_token"), hint=t("account.signup_token_hint"), maxlength=200, autocomplete="off", autocapitalize="none") }}
</section>
<button class="button">{{ t("account.create_company") }}</button>
{% endcall %}
<p class="secondary centered">{{ t("account.have_account") }} <a class="text-link" href="/sign-in">{{ t("account.sign_in") }}</a></p>
{% endblock %}
